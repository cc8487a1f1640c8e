declare module 'smpp' {
  import type { EventEmitter } from 'node:events';

  type Command = (fields: object, onAnswer: (answer: { command_status: number }) => void) => void;

  export interface Session extends EventEmitter {
    bind_transmitter: Command;
    submit_sm: Command;
    unbind: Command;
    destroy(): void;
  }

  const smpp: { connect(options: { host: string; port: number; tls: boolean }): Session };
  export default smpp;
}
