import { Component, type ReactNode } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/empty-state';
import { i18n } from '@/locales/i18n';

interface CrashBoundaryProps {
  onError: (error: Error) => void;
  children: ReactNode;
}

interface CrashBoundaryState {
  hasCrashed: boolean;
}

/** Reports a rendering error, and offers to mount the screens again. */
export class CrashBoundary extends Component<CrashBoundaryProps, CrashBoundaryState> {
  state = { hasCrashed: false };

  static getDerivedStateFromError(): CrashBoundaryState {
    return { hasCrashed: true };
  }

  componentDidCatch(error: Error): void {
    this.props.onError(error);
  }

  render(): ReactNode {
    if (!this.state.hasCrashed) {
      return this.props.children;
    }
    return (
      <View className="flex-1 justify-center bg-page px-5">
        <EmptyState
          icon="warning"
          title={i18n.t('common.crash.title')}
          message={i18n.t('common.crash.message')}
          action={{
            label: i18n.t('common.crash.restart'),
            icon: 'retry',
            onPress: () => {
              this.setState({ hasCrashed: false });
            },
          }}
        />
      </View>
    );
  }
}
