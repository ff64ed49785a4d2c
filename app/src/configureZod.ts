import * as z from 'zod';

// Before any schema is built: the content policy forbids the code that zod would generate.
z.config({ jitless: true });
