import { t } from 'i18next';
import { Component, type ReactNode } from 'react';
import { StatusView } from './StatusView';

/** A screen that throws would otherwise leave a blank page, or close the app. */
export class CrashGuard extends Component<{ children: ReactNode }, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  override render() {
    if (!this.state.hasCrashed) return this.props.children;
    const action = { label: t('retry'), onPress: () => this.setState({ hasCrashed: false }) };
    return (
      <StatusView
        danger
        icon="warning-outline"
        title={t('failure.title')}
        message={t('failure.crash')}
        action={action}
      />
    );
  }
}
