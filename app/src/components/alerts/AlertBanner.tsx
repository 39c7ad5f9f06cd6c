import { useNavigation } from '@react-navigation/native';
import { alertTitle } from '@wellness/core';
import partition from 'lodash/partition';
import { useEffect, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { alertTapped, bannersClosed, keyOfBanner, type Banner } from '../../redux/alerts/slice';
import { selectClientName } from '../../redux/appointments/selectors';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { formatMoment } from '../../utils/format/dates';
import { asItStands } from '../../utils/schedule/waitingMoves';
import { usePracticeClock } from '../timePickers/usePracticeClock';
import { IconDisc } from '../ui/Badges';
import { IconButton } from '../ui/Button';
import { Column, Row } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { radius, readableColumn, space, themedStyles } from '../ui/theme';

const SHOWN_MS = 8000;
/** More than these become one banner, which leads to the list. */
const MAX_ALERTS = 2;
/** Banners lie under it, so that Back and the screen's own buttons stay in reach. */
const HEADER_HEIGHT = 64;

interface CardProps {
  title: string;
  detail?: string;
  onOpen: () => void;
  onClose: () => void;
}

function BannerCard({ title, detail, onOpen, onClose }: CardProps): ReactNode {
  return (
    <Row role="alert" gap="xxs" style={useStyles().banner}>
      <Column grow>
        <ListRow
          leading={<IconDisc icon="bell" />}
          title={title}
          detail={detail}
          trailing={false}
          onPress={onOpen}
        />
      </Column>
      <IconButton label="Dismiss" icon="x" onPress={onClose} />
    </Row>
  );
}

function AppointmentBanner({ banner }: { banner: Banner }): ReactNode {
  const dispatch = useAppDispatch();
  const { today, timeZone } = usePracticeClock();
  const detail = useAppSelector((state) => {
    const appointment = state.records.appointments[banner.appointmentId];
    if (!appointment) return undefined;
    const { clientId, startsAt } = banner.type === 'reminder' ? asItStands(appointment) : appointment;
    return `${selectClientName(state, clientId)} · ${formatMoment(Date.parse(startsAt), timeZone, today)}`;
  });
  return (
    <BannerCard
      title={alertTitle(banner.type, banner.detail)}
      detail={detail}
      onOpen={() => dispatch(alertTapped(banner))}
      onClose={() => dispatch(bannersClosed([banner]))}
    />
  );
}

/** Floats over whatever screen is open. */
export function AlertBanner(): ReactNode {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const banners = useAppSelector((state) => state.alerts.banners);
  useEffect(() => {
    if (banners.length === 0) return undefined;
    const timer = setTimeout(() => dispatch(bannersClosed(banners)), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [banners, dispatch]);

  if (banners.length === 0) return null;
  const [reminders, alerts] = partition(banners, ({ type }) => type === 'reminder');
  const tooMany = alerts.length > MAX_ALERTS;
  const closeAlerts = (): void => void dispatch(bannersClosed(alerts));
  return (
    <Column gap="xs" style={[styles.layer, { top: top + HEADER_HEIGHT }]}>
      {tooMany && (
        <BannerCard
          title={`News about ${alerts.length} bookings`}
          detail="See them all"
          onOpen={() => {
            closeAlerts();
            navigation.navigate('Notifications');
          }}
          onClose={closeAlerts}
        />
      )}
      {(tooMany ? reminders : banners).map((banner) => (
        <AppointmentBanner key={keyOfBanner(banner)} banner={banner} />
      ))}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  layer: { position: 'absolute', left: 0, right: 0, padding: space.sm, pointerEvents: 'box-none' },
  banner: {
    ...readableColumn,
    paddingRight: space.xs,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
    boxShadow: `0 6px 20px ${colors.scrim}`,
  },
}));
