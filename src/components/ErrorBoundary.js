import { Component } from 'react';

import { closeSession } from '../hooks/sessionFlow';
import { dropDialogs } from '../hooks/useDialog';
import Button from './Button';
import Prompt from './Prompt';
import Screen from './Screen';
import ScrollBody from './ScrollBody';
import Stage from './Stage';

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
      <Screen
        testID="screen-error"
        footer={<Button label="Back to the start" onPress={this.handleCarryOn} />}
      >
        <ScrollBody>
          <Stage>
            <Prompt
              title="Pofu tripped"
              line="That was the app, not you. Your saved records are safe."
            />
          </Stage>
        </ScrollBody>
      </Screen>
    );
  }
}
