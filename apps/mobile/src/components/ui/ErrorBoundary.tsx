import { Component, type PropsWithChildren, type ReactNode } from 'react'
import { FatalErrorScreen } from './FatalErrorScreen'

type ErrorBoundaryProps = PropsWithChildren<{ onError: (error: unknown) => void }>

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false }

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true }
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error)
  }

  override render(): ReactNode {
    return this.state.hasError ? (
      <FatalErrorScreen onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    )
  }
}
