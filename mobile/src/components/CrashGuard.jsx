// Catches an error in drawing a screen, which would otherwise close the app.
import { Component } from 'react'
import MainButton from './MainButton.jsx'
import WholePageNote from './WholePageNote.jsx'

// React offers this only to classes. `children` is a function of whether the user has started again.
export default class CrashGuard extends Component {
  state = { failed: false, restarted: false }

  static getDerivedStateFromError() {
    return { failed: true }
  }

  render() {
    if (!this.state.failed) return this.props.children(this.state.restarted)
    return (
      <WholePageNote
        icon="alert-circle"
        tone="red"
        title="Something went wrong"
        text="Your scans are safe, and are still being sent."
      >
        <MainButton label="Start again" onPress={() => this.setState({ failed: false, restarted: true })} />
      </WholePageNote>
    )
  }
}
