import { Component } from 'react';
import { reportCrash } from '../../services/crashReports';

/** Calls `onFailure` when the renderer throws. The app's own boundary would unmount the form around the map. */
export default class MapErrorBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  componentDidCatch(error) {
    reportCrash(error);
    this.props.onFailure();
  }

  render() {
    return this.state.hasFailed ? null : this.props.children;
  }
}
