/** The part of saxen that we use. The package ships no types. */
declare module 'saxen' {
  /** Values still hold their entities. */
  export type Attributes = Partial<Record<string, string>>;

  export class Parser {
    on(event: 'openTag', listener: (name: string, attributes: () => Attributes) => void): this;
    on(event: 'closeTag', listener: (name: string) => void): this;
    on(event: 'error' | 'warn', listener: (error: Error) => void): this;
    /** Parses a whole text, and returns the error that stopped it, if any. */
    parse(xml: string): Error | null;
    write(chunk: string): this;
    end(): Error | null;
  }

  export function decode(text: string): string;
}
