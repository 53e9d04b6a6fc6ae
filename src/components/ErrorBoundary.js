import { Component } from 'react';
import { StyleSheet, View } from 'react-native';

import colors from '../constants/colors';
import spacing from '../constants/spacing';
import EmptyState from './EmptyState';

/** Offers a way back to Home when a screen throws, where React would unmount the app. */
export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <View style={styles.screen}>
        <EmptyState
          icon="alert-circle-outline"
          title="Something went wrong"
          message="Your bookings and balance are safe."
          action={{ title: 'Start again', onPress: () => this.setState({ hasError: false }) }}
        />
      </View>
    );
  }
}

const styles = StyleSheet.create({
  screen: { flex: 1, padding: spacing.lg, backgroundColor: colors.background },
});
