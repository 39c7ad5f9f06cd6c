import { dateAt, type Client } from '@wellness/core';
import type { ReactNode } from 'react';
import { useAppSelector } from '../../redux/hooks';
import { selectTimeZone } from '../../redux/practice/selectors';
import { formatCount } from '../../utils/format/amounts';
import { formatDate } from '../../utils/format/dates';
import { Icon } from '../ui/Icon';
import { Column } from '../ui/Layout';
import { RadioGroup } from '../ui/RadioGroup';
import { Text } from '../ui/Text';
import { radius, space, themedStyles } from '../ui/theme';

interface Props {
  pair: Client[];
  keptId: string;
  onChange: (id: string) => void;
}

/** Shows enough of each record to tell two of one name apart. */
export function KeptChooser({ pair, keptId, onChange }: Props): ReactNode {
  const styles = useStyles();
  const timeZone = useAppSelector(selectTimeZone);
  const options = pair.map(({ id, fullName, phone, email, visitCount, createdAt, platformClientId }) => {
    const since = `${platformClientId ? 'Booked online' : 'Added'} ${formatDate(dateAt(Date.parse(createdAt), timeZone))}`;
    const lines = [phone, email, `${since} · ${formatCount(visitCount, 'visit')}`];
    return { value: id, label: fullName, detail: lines.filter(Boolean).join('\n') };
  });
  return (
    <RadioGroup
      label="Keep the details of"
      options={options}
      value={keptId}
      onChange={onChange}
      styles={styles}
    >
      {({ label, detail }, chosen) => (
        <>
          <Icon name={chosen ? 'check-circle' : 'circle'} color={chosen ? 'accent' : 'muted'} />
          <Column grow gap="xxs">
            <Text variant="strong">{label}</Text>
            <Text variant="small" color="muted">
              {detail}
            </Text>
          </Column>
        </>
      )}
    </RadioGroup>
  );
}

const useStyles = themedStyles((colors) => ({
  group: { gap: space.sm },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.md,
    borderWidth: 2,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  chosen: { borderColor: colors.accent },
}));
