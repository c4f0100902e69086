import { Component, type ReactNode } from 'react';

import { closeAllSheets } from '../components/overlays/sheets';
import { Button } from '../components/ui/Button';
import { NoticeScreen } from '../screens/start/NoticeScreen';

export class ErrorBoundary extends Component<{ children: ReactNode }, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override componentDidCatch(): void {
    closeAllSheets();
  }

  override render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    return (
      <NoticeScreen about="fault">
        <Button
          look="main"
          label="Back to Today"
          onPress={() => this.setState({ failed: false })}
        />
      </NoticeScreen>
    );
  }
}
