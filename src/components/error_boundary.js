import {getEnv} from 'mobx-state-tree';
import {Component, useState} from 'react';
import {StoreContext} from './store_context';

/** Keeps an error from ending the process, which also hosts the service. */
export class ErrorBoundary extends Component {
  static contextType = StoreContext;

  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  componentDidCatch(error) {
    getEnv(this.context).logFailure('render', error);
    this.props.onError?.();
  }

  resetError = () => this.setState({hasError: false});

  render() {
    const {children, renderFallback} = this.props;
    return this.state.hasError ? renderFallback?.(this.resetError) : children;
  }
}

/**
 * Returns a function that wraps an event handler so that its errors reach the
 * nearest ErrorBoundary, which otherwise sees only those of rendering.
 */
export function useHandlerGuard() {
  const [, setState] = useState();
  return handler =>
    handler &&
    ((...args) => {
      try {
        handler(...args);
      } catch (error) {
        setState(() => {
          throw error;
        });
      }
    });
}
