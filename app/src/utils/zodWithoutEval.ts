import * as z from 'zod';

// Zod compiles validators with `new Function`, which the web app's content policy forbids and Hermes runs slowly.
z.config({ jitless: true });
