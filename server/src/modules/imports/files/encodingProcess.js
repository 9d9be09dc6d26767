// Run by encoding.ts in a child process. It is JavaScript so that Node runs it without a loader.
import {once} from 'node:events';
import process from 'node:process';
import {chardet} from 'jschardet';

const [{bytes, includeEncodings}] = await once(process, 'message');
process.send(chardet.detectAll(bytes, {includeEncodings, compatNames: false, ignoreThreshold: true}));
