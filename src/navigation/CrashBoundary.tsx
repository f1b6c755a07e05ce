import {Component, type ReactElement, type ReactNode} from 'react';
import {Button} from '../ui/Button';
import {EmptyState} from '../ui/EmptyState';
import {Screen} from '../ui/Screen';

interface Props {
  navigation: {canGoBack(): boolean; goBack(): void};
  children: ReactElement;
}

/** Keeps a crash inside its screen. React offers this only to a class. */
class CrashBoundary extends Component<Props, {hasCrashed: boolean}> {
  state = {hasCrashed: false};

  static getDerivedStateFromError(): {hasCrashed: boolean} {
    return {hasCrashed: true};
  }

  render(): ReactNode {
    const {navigation, children} = this.props;
    if (!this.state.hasCrashed) {
      return children;
    }
    return (
      <Screen>
        <EmptyState
          picture="alert-circle-outline"
          title="This screen stopped working"
          message="Everything that you saved is still in your diary.">
          <Button
            label="Try again"
            onPress={() => this.setState({hasCrashed: false})}
          />
          {navigation.canGoBack() && (
            <Button
              kind="secondary"
              label="Go back"
              onPress={navigation.goBack}
            />
          )}
        </EmptyState>
      </Screen>
    );
  }
}

/** For a navigator's `screenLayout`. */
export function withCrashBoundary({navigation, children}: Props): ReactElement {
  return <CrashBoundary navigation={navigation}>{children}</CrashBoundary>;
}
