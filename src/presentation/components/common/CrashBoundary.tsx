import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { useTheme } from '../../theme';
import { Column } from './Layout';
import { StatusView } from './StatusView';

/** Replaces a tree that failed to render, which would otherwise close a release build. */
export class CrashBoundary extends Component<
  PropsWithChildren,
  { hasCrashed: boolean }
> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  override render(): ReactNode {
    return this.state.hasCrashed ? (
      <CrashView onRestart={() => this.setState({ hasCrashed: false })} />
    ) : (
      this.props.children
    );
  }
}

function CrashView({ onRestart }: { onRestart(): void }) {
  const { colors } = useTheme();
  return (
    <Column fill style={{ backgroundColor: colors.background }}>
      <StatusView
        icon={TriangleAlert}
        tone="error"
        title="Something went wrong"
        message="Fanfold couldn't show this screen."
        action={{ label: 'Start again', onPress: onRestart }}
      />
    </Column>
  );
}
