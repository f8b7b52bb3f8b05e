import { Component } from 'react';
import { AuthFrame } from '../auth/AuthFrame';
import { Button } from './Button';

/** Catches render errors, passes them to `onError`, and lets the user continue. */
export class CrashBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <AuthFrame title="Something went wrong" message="Your drafts and unsent work are safe on this device.">
        <Button label="Try again" onPress={() => this.setState({ hasCrashed: false })} />
      </AuthFrame>
    );
  }
}
