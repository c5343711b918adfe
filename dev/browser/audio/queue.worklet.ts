import { createQueuePlayer, type QueuePlayer } from '../../common/queuePlayer';
import {
  PROCESSOR_NAME,
  type QueueCommand,
  type QueueProcessorOptions,
} from './queueProtocol';

// TypeScript's DOM library omits the audio worklet's global scope.
declare const AudioWorkletProcessor: new () => { port: MessagePort };
declare function registerProcessor(name: string, processor: unknown): void;

class QueueProcessor extends AudioWorkletProcessor {
  private readonly player: QueuePlayer;
  private readonly position: Float64Array;
  private isActive = true;

  constructor(options: { processorOptions: QueueProcessorOptions }) {
    super();
    this.player = createQueuePlayer(options.processorOptions);
    this.position = options.processorOptions.position;
    this.port.onmessage = ({ data }) => this.runCommand(data);
  }

  private runCommand(command: QueueCommand) {
    switch (command.type) {
      case 'enqueue':
        return this.player.enqueueBlock(command.block);
      case 'truncate':
        return this.player.truncateQueue(command.startFrame);
      case 'setRate':
        return this.player.setRate(command.rate);
      case 'stop':
        this.isActive = false;
    }
  }

  process(_inputs: unknown, [[left, right]]: Float32Array[][]): boolean {
    const endedBlockCount = this.player.renderFrames({ left, right });
    const { consumedFrameCount, heardFrameCount } = this.player.getPosition();
    this.position.set([consumedFrameCount, heardFrameCount]);
    for (let index = 0; index < endedBlockCount; index++) {
      this.port.postMessage(null);
    }
    return this.isActive;
  }
}

registerProcessor(PROCESSOR_NAME, QueueProcessor);
