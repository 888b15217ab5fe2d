import { Component } from 'react';

import MessageScreen from './MessageScreen';
import { dropDialogs } from '../../stores/dialogs';
import { closeSession } from '../../stores/sessionFlow';
import Button from '../ui/Button';

// React has no hook for catching a rendering error.
export default class ErrorBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  handleCarryOn = () => {
    closeSession();
    dropDialogs();
    this.setState({ hasFailed: false });
  };

  render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <MessageScreen
        testID="screen-error"
        title="Pofu tripped"
        line="That was the app, not you. Your saved records are safe."
        footer={<Button label="Back to the start" onPress={this.handleCarryOn} />}
      />
    );
  }
}
