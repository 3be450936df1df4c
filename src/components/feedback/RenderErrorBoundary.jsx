import { Component } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { CONTENT_COLUMN } from '../../config/layout';
import { APP_IMAGES } from '../../content/appImages';
import { EmptyState } from '../common/EmptyState';

/** Replaces its children with a recovery screen after a render error. A retry remounts them. */
export class RenderErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          image={APP_IMAGES.recovery}
          title="Something went wrong"
          message="Ohmward could not show that screen. Everything you saved is still on this phone."
          action={{
            label: 'Back to Home',
            icon: 'home',
            onPress: () => this.setState({ hasError: false }),
          }}
        />
      </ScrollView>
    );
  }
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, flexGrow: 1, justifyContent: 'center' },
});
