import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component, type ComponentType, type ReactNode } from 'react';
import { View } from 'react-native';
import { Refusal } from '../../core/base/refusal';
import { Button } from '../../ui/Button';
import { Empty } from '../../ui/Empty';

export interface FailureProps {
  error: unknown;
  retry: () => void;
}

export function Failure({ error, retry }: FailureProps) {
  const wording =
    error instanceof Refusal
      ? { title: error.message }
      : { title: 'Something went wrong', hint: 'Your records have not been changed.' };
  return (
    <View style={{ flex: 1, justifyContent: 'center' }}>
      <Empty icon={CircleAlert} {...wording}>
        <Button label="Retry" onPress={retry} />
      </Empty>
    </View>
  );
}

interface BoundaryProps {
  Fallback: ComponentType<FailureProps>;
  children: ReactNode;
}

export class Boundary extends Component<BoundaryProps, { error: unknown }> {
  override state = { error: null as unknown };

  static getDerivedStateFromError(error: unknown) {
    return { error };
  }

  override render() {
    const { Fallback, children } = this.props;
    const { error } = this.state;
    return error ? (
      <Fallback error={error} retry={() => this.setState({ error: null })} />
    ) : (
      children
    );
  }
}
