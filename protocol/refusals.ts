import {z} from 'zod';

export interface ServerRefusal {
  /** Tells the server's own refusal from a proxy's reply with the same status. */
  code: string;
  statusCode: number;
  message: string;
}

export const refusalSchema = z.object({code: z.string()});

export const REFUSALS = {
  unknownToken: {
    code: 'unknownToken',
    statusCode: 401,
    message: 'The server does not know this device.',
  },
  unknownCode: {
    code: 'unknownCode',
    statusCode: 404,
    message: 'No synced diary has that recovery code.',
  },
  unknownPhoto: {
    code: 'unknownPhoto',
    statusCode: 404,
    message: 'There is no such photo.',
  },
  behind: {
    code: 'behind',
    statusCode: 409,
    message: 'Pull the newer records, then push.',
  },
  unknownCursor: {
    code: 'unknownCursor',
    statusCode: 410,
    message: 'The server does not know that cursor. Pull from the start.',
  },
  pageTooLarge: {
    code: 'pageTooLarge',
    statusCode: 413,
    message: 'A page holds 500 records and 1 MB at most.',
  },
  photoTooLarge: {
    code: 'photoTooLarge',
    statusCode: 413,
    message: 'A photo can be 15 MB at most.',
  },
  notBytes: {
    code: 'notBytes',
    statusCode: 415,
    message: 'Send the photo’s bytes as application/octet-stream.',
  },
  quotaFull: {
    code: 'quotaFull',
    statusCode: 507,
    message: 'This diary’s cloud storage is full.',
  },
} satisfies Record<string, ServerRefusal>;

/** Names the first thing that is wrong with a request. */
export function malformed({issues: [issue]}: z.ZodError): ServerRefusal {
  return {
    code: 'malformed',
    statusCode: 400,
    message: [issue?.path.join('.'), issue?.message].filter(Boolean).join(': '),
  };
}
