import IconRefresh from '@tabler/icons-react-native/IconRefresh';
import { Component } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { ActionButton } from './ActionButton';
import { MessageView } from './MessageView';
import { Screen } from './Screen';

/** Replaces children that threw during render. "Try again" mounts them from their initial state. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;

    return (
      <SafeAreaView edges={['top']} style={styles.container}>
        <Screen>
          <MessageView
            glyph={IconRefresh}
            title="Something went wrong"
            message="This screen couldn’t be shown. Your saved sessions are not affected."
          >
            <ActionButton label="Try again" onPress={() => this.setState({ hasError: false })} />
          </MessageView>
        </Screen>
      </SafeAreaView>
    );
  }
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
