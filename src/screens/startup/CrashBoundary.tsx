import { Component, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Page } from '../../components/Page';
import { i18n } from '../../i18n/i18n';

interface CrashBoundaryProps {
  onLeave?: () => unknown;
  children: ReactNode;
}

/** A screen that throws shows a way out, and takes no other screen with it. */
export class CrashBoundary extends Component<CrashBoundaryProps, { crashed: boolean }> {
  state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  render(): ReactNode {
    const { children, onLeave } = this.props;
    if (!this.state.crashed) return children;
    return (
      <Page>
        <EmptyState
          icon="error-outline"
          title={i18n.t('common.crash.title')}
          text={i18n.t('common.crash.body')}
        >
          <Button label={i18n.t('common.retry')} onPress={() => this.setState({ crashed: false })} />
          {onLeave && <Button variant="tonal" label={i18n.t('common.back')} onPress={onLeave} />}
        </EmptyState>
      </Page>
    );
  }
}
