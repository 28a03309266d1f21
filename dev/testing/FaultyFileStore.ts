import { MemoryFileStore } from '../services/MemoryFileStore';

/** `kill`: every later mutation fails too. `diskFull`: later writes fail, while renames and deletions succeed. */
export type FileFault = 'kill' | 'diskFull';

/** A file store that fails at a chosen mutation. The failing write stores only the first half of its bytes. */
export class FaultyFileStore extends MemoryFileStore {
  hasFailed = false;
  private fault?: FileFault;
  private remainingStepCount = 0;

  /** Lets `stepCount` further mutations succeed. */
  scheduleFault(fault: FileFault, stepCount: number): void {
    this.fault = fault;
    this.remainingStepCount = stepCount;
    this.hasFailed = false;
  }

  clearFault(): void {
    this.fault = undefined;
  }

  override writeFile(path: string, content: string | Uint8Array): void {
    this.runWriteStep(content, (bytes) => super.writeFile(path, bytes));
  }

  override appendFile(path: string, content: string | Uint8Array): void {
    this.runWriteStep(content, (bytes) => super.appendFile(path, bytes));
  }

  override movePath(source: string, destination: string): void {
    if (this.fault === 'kill') this.countStep();
    super.movePath(source, destination);
  }

  override deletePath(path: string): void {
    if (this.fault === 'kill') this.countStep();
    super.deletePath(path);
  }

  private runWriteStep(content: string | Uint8Array, writeBytes: (bytes: Uint8Array) => void): void {
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
    if (this.fault && this.remainingStepCount === 0) writeBytes(bytes.subarray(0, bytes.length >> 1));
    if (this.fault) this.countStep();
    writeBytes(bytes);
  }

  private countStep(): void {
    this.remainingStepCount -= 1;
    if (this.remainingStepCount >= 0) return;
    this.hasFailed = true;
    throw new Error(this.fault === 'kill' ? 'Process was killed' : 'No space left on device');
  }
}
