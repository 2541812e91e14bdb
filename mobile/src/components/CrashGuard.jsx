// Catches an error in drawing a screen, which would otherwise close the app.
import { Component } from 'react'
import { StyleSheet, View } from 'react-native'
import { COLOR, SPACE } from '../constants/tokens.js'
import BlankSlate from './BlankSlate.jsx'
import MainButton from './MainButton.jsx'

// React offers this only to classes.
export default class CrashGuard extends Component {
  state = { failed: false }

  static getDerivedStateFromError() {
    return { failed: true }
  }

  render() {
    if (!this.state.failed) return this.props.children
    return (
      <View style={styles.page}>
        <BlankSlate
          icon="alert-circle"
          tone="red"
          title="Something went wrong"
          text="Your scans are safe, and are still being sent."
        >
          <MainButton label="Start again" onPress={() => this.setState({ failed: false })} />
        </BlankSlate>
      </View>
    )
  }
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center', padding: SPACE.md, backgroundColor: COLOR.page },
})
