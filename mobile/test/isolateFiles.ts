import { Agent } from 'node:http';
import axios from 'axios';

// Node's own agent keeps connections from earlier test files, which the server has since closed.
axios.defaults.httpAgent = new Agent();

// A closed app's cache timers would keep Jest waiting for minutes.
const [timers, startTimer] = [[], setTimeout];
globalThis.setTimeout = (...details) => (timers[timers.length] = startTimer(...details));
afterAll(() => timers.forEach(clearTimeout));
