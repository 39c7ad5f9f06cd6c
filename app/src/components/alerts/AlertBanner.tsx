import { alertTitle } from '@wellness/core';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { alertTapped, bannerClosed } from '../../redux/alerts/slice';
import { selectClientName } from '../../redux/appointments/selectors';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { formatMoment } from '../../utils/format/dates';
import { usePracticeClock } from '../calendar/usePracticeClock';
import { IconDisc } from '../ui/Badges';
import { IconButton } from '../ui/Button';
import { Column, Row } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { radius, readableColumn, space, themedStyles } from '../ui/theme';

const SHOWN_MS = 8000;

/** Floats over whatever screen is open. */
export function AlertBanner(): ReactNode {
  const dispatch = useAppDispatch();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { today, timeZone } = usePracticeClock();
  const banner = useAppSelector((state) => state.alerts.banner);
  const detail = useAppSelector((state) => {
    const appointment = state.records.appointments[banner?.appointmentId ?? ''];
    return (
      appointment &&
      `${selectClientName(state, appointment.clientId)} · ${formatMoment(Date.parse(appointment.startsAt), timeZone, today)}`
    );
  });
  useEffect(() => {
    const timer = banner && setTimeout(() => dispatch(bannerClosed()), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [banner, dispatch]);

  if (!banner) return null;
  return (
    <View role="alert" style={[styles.layer, { top }]}>
      <Row gap="xxs" style={styles.banner}>
        <Column grow>
          <ListRow
            leading={<IconDisc icon="bell" />}
            title={alertTitle(banner.type, undefined)}
            detail={detail}
            trailing={false}
            onPress={() => dispatch(alertTapped(banner))}
          />
        </Column>
        <IconButton label="Dismiss" icon="x" onPress={() => dispatch(bannerClosed())} />
      </Row>
    </View>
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
