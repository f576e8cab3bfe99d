/** Catches a screen that fails to draw, reports it, and offers a way back. */
import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { recordError } from '@/services/crashLog';
import { YellowPage } from './account/YellowPage';

function CrashPage({ onRestart }) {
  const { t } = useTranslation();
  return (
    <YellowPage title={t('crash.title')}>
      <Text role="alert">{t('crash.text')}</Text>
      <Button label={t('crash.restart')} kind="dark" onPress={onRestart} />
    </YellowPage>
  );
}

export class CrashBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch(error) {
    recordError(error, 'render');
  }

  restart = () => {
    // In a browser, the address would lead straight back to the screen that failed.
    globalThis.history?.replaceState(null, '', '/app/');
    this.setState({ hasCrashed: false });
  };

  render() {
    return this.state.hasCrashed ? <CrashPage onRestart={this.restart} /> : this.props.children;
  }
}
