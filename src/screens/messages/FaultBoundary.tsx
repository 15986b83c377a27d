import { router } from 'expo-router';
import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/ui/components/Button';
import { EmptyView } from '@/ui/components/EmptyView';

function Fault({ onLeave }: { onLeave: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyView glyph="⚠️" title={t('common.fault')} message={t('common.faultHint')}>
      <Button label={t('common.backToParts')} testID="leave-fault" onPress={onLeave} />
    </EmptyView>
  );
}

/** React logs the error itself, with the component that it came from. */
class FaultBoundary extends Component<{ children: ReactNode }, { hasFailed: boolean }> {
  state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  private readonly leave = (): void => {
    if (router.canDismiss()) router.dismissTo('/');
    else router.navigate('/');
    this.setState({ hasFailed: false });
  };

  render(): ReactNode {
    return this.state.hasFailed ? <Fault onLeave={this.leave} /> : this.props.children;
  }
}

/** A navigator's `screenLayout`. One for each screen, so that the tabs and a backup stay in reach. */
export function withFaultBoundary({ children }: { children: ReactElement }): ReactElement {
  return <FaultBoundary>{children}</FaultBoundary>;
}
