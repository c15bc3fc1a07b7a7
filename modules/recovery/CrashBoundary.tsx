import { Component, type ReactNode } from "react";
import { Button } from "@/components/ui/Button";
import { useExportBackup } from "@/hooks/useExportBackup";
import { causeOf } from "@/services/text/wording";
import { TroublePage } from "./TroublePage";

function Crashed({ cause, onRetry }: { cause: string; onRetry: () => void }) {
  const exportBackup = useExportBackup();
  return (
    <TroublePage title="A wheel came off" message={`This screen failed: ${cause}. Your data is as it was.`}>
      <Button kind="main" label="Try again" onPress={onRetry} />
      <Button label="Export JSON" onPress={exportBackup} />
    </TroublePage>
  );
}

/** Catches a screen that fails to draw. The data lives outside it, and is left alone. */
export class CrashBoundary extends Component<{ children: ReactNode }, { cause?: string }> {
  state: { cause?: string } = {};

  static getDerivedStateFromError = (error: unknown) => ({ cause: causeOf(error) });

  render() {
    const { cause } = this.state;
    if (cause === undefined) return this.props.children;
    return <Crashed cause={cause} onRetry={() => this.setState({ cause: undefined })} />;
  }
}
