import {Component, type PropsWithChildren, type ReactNode} from 'react';
import {Translation} from 'react-i18next';
import {ErrorState} from './ErrorState';
import {StandaloneScreen} from './layout/StandaloneScreen';

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  state: ErrorBoundaryState = {hasError: false};

  static getDerivedStateFromError(): ErrorBoundaryState {
    return {hasError: true};
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <StandaloneScreen>
        <Translation>
          {t => (
            <ErrorState
              title={t('common.crash.title')}
              message={t('common.crash.message')}
              onRetry={() => this.setState({hasError: false})}
            />
          )}
        </Translation>
      </StandaloneScreen>
    );
  }
}
