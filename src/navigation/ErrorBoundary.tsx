import { Component, type ReactNode } from 'react';

import { Button } from '../components/Button';
import { useSheets } from '../components/sheets';
import { NoticeScreen } from '../screens/start/NoticeScreen';

export class ErrorBoundary extends Component<{ children: ReactNode }, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override componentDidCatch(): void {
    for (const { sheet } of useSheets.getState().stack) sheet.dismiss();
    useSheets.setState({ stack: [] });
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
