// Reads a PDF from standard input and prints the text of its pages as a JSON array.
// Jest cannot load unpdf, which uses a dynamic import, so tests run this as a child process.
import { buffer } from 'node:stream/consumers';
import { extractText } from 'unpdf';

const { text } = await extractText(new Uint8Array(await buffer(process.stdin)));
process.stdout.write(JSON.stringify(text));
