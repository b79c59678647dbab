import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component, type ReactNode } from 'react';
import { View } from 'react-native';
import { DAMAGED_RECORDS, isDamagedDatabase, isDiskFull } from '../../core/base/faults';
import { Refusal } from '../../core/base/refusal';
import { useMonitoring } from '../../hooks/monitoring';
import { Button } from '../../ui/Button';
import { Empty } from '../../ui/Empty';

export interface FailureProps {
  error: unknown;
  retry: () => void;
}

function explain(error: unknown) {
  if (error instanceof Refusal) return { title: error.message };
  if (isDiskFull(error)) {
    return { title: 'The phone’s storage is full', hint: 'Free some space, then try again.' };
  }
  const hint = isDamagedDatabase(error) ? DAMAGED_RECORDS : 'Your records have not been changed.';
  return { title: 'Something went wrong', hint };
}

export function Failure({ error, retry, children }: FailureProps & { children?: ReactNode }) {
  return (
    <View style={{ flex: 1, justifyContent: 'center' }}>
      <Empty icon={CircleAlert} {...explain(error)}>
        <Button label="Retry" onPress={retry} />
        {children}
      </Empty>
    </View>
  );
}

interface BoundaryProps {
  fallback: (failure: FailureProps) => ReactNode;
  children: ReactNode;
}

/** Reports an error thrown while rendering, and shows the fallback in place of its children. */
export function Boundary(props: BoundaryProps) {
  return <Catcher {...props} onError={useMonitoring().report} />;
}

class Catcher extends Component<BoundaryProps & { onError: (error: unknown) => void }> {
  override state = { error: null as unknown };

  static getDerivedStateFromError(error: unknown) {
    return { error };
  }

  override componentDidCatch(error: unknown) {
    this.props.onError(error);
  }

  override render() {
    const { fallback, children } = this.props;
    const { error } = this.state;
    return error ? fallback({ error, retry: () => this.setState({ error: null }) }) : children;
  }
}
