import { Component, type ReactNode } from "react"
import { TroubleScreen } from "./TroubleScreen"

interface CrashGuardState {
  hasCrashed: boolean
}

export class CrashGuard extends Component<{ children: ReactNode }, CrashGuardState> {
  override state: CrashGuardState = { hasCrashed: false }

  static getDerivedStateFromError(): CrashGuardState {
    return { hasCrashed: true }
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children
    return <TroubleScreen trouble="crashed" onRetry={() => this.setState({ hasCrashed: false })} />
  }
}
