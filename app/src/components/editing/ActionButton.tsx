import { useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useOffline } from '../../redux/hooks';
import { useLeaveGuard } from '../frame/LeaveGuard';
import { Button } from '../ui/Button';
import { useConfirm, type Question } from '../ui/Confirm';
import { Column } from '../ui/Layout';
import { Notice } from '../ui/Notice';

export interface ActionProps extends Omit<ComponentProps<typeof Button>, 'onPress' | 'busy'> {
  /** Asked before the action runs. */
  question?: Question;
  action: () => Promise<unknown>;
  worksOffline?: boolean;
  /** It changes nothing, so leaving the screen need not wait for it. */
  onlyReads?: boolean;
}

/** A button for something that takes time and can fail. It shows why, beside itself. */
export function ActionButton({
  question,
  action,
  grow,
  worksOffline,
  onlyReads,
  ...button
}: ActionProps): ReactNode {
  const { whileSaving } = useLeaveGuard();
  const confirm = useConfirm();
  const offline = useOffline();
  const [state, setState] = useState<{ busy?: boolean; failure?: string }>({});
  const run = async (): Promise<void> => {
    if (question && !(await confirm(question))) return;
    setState({ busy: true });
    setState(
      await (onlyReads || worksOffline ? action() : whileSaving(action())).then(
        () => ({}),
        (error: Error) => ({ failure: error.message }),
      ),
    );
  };
  return (
    <Column gap="sm" style={grow && styles.grow}>
      <Button disabled={offline && !worksOffline} {...button} busy={state.busy} onPress={run} />
      <Notice urgent message={state.failure} />
    </Column>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1, maxWidth: '100%', alignSelf: 'flex-start' } });
