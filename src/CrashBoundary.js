import { Component } from "react";
import { StyleSheet, View } from "react-native";
import * as SplashScreen from "expo-splash-screen";

import queryClient from "@/api/queryClient";
import { colors } from "@/assets/theme";
import EmptyState from "@/components/EmptyState";
import i18n from "@/i18n";

/** Reports a render error through `crashReporter`, and offers to mount `children` afresh. */
export default class CrashBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch(error) {
    SplashScreen.hide();
    this.props.crashReporter.recordError(error);
  }

  restart = () => {
    // A cached response may be the cause, and would crash every later start too.
    queryClient.clear();
    this.setState({ hasCrashed: false });
  };

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <View style={styles.screen}>
        <EmptyState
          icon="construct"
          title={i18n.t("offline.crashTitle")}
          message={i18n.t("offline.crashMessage")}
          actionLabel={i18n.t("offline.restart")}
          actionIcon="refresh"
          onAction={this.restart}
        />
      </View>
    );
  }
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.canvas },
});
