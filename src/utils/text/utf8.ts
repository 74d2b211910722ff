// Hermes has it, though React Native's types leave it out.
declare const TextEncoder: new () => { encode(text: string): Uint8Array };

export const utf8Of = (text: string): Uint8Array => new TextEncoder().encode(text);
