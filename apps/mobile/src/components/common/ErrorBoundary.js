import { Component } from 'react';
import { useTranslation } from 'react-i18next';

import { ServicesContext } from '../../context/ServicesContext';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

function Recovery({ onRestart }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="partly-sunny-outline"
        title={t('states.crashed.title')}
        message={t('states.crashed.message')}
      >
        <Button label={t('states.crashed.restart')} onPress={onRestart} />
      </EmptyState>
    </Screen>
  );
}

/** Reports a render error and offers to mount its children again. */
export class ErrorBoundary extends Component {
  static contextType = ServicesContext;

  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.context.crashReports.recordError(error, 'render');
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <Recovery onRestart={() => this.setState({ hasError: false })} />;
  }
}
