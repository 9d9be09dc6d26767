import {z} from 'zod';
import {hasSignatureStroke, MAX_SIGNATURE_PATH_LENGTH, SIGNATURE_PATH_PATTERN} from '../../domain/signature.ts';
import {nameSchema} from '../../http/schemas.ts';

export const signatureSchema = z
  .object({
    signerName: nameSchema,
    /** SVG path data in a 600 × 200 view box. */
    path: z
      .string()
      .max(MAX_SIGNATURE_PATH_LENGTH, {abort: true})
      .regex(SIGNATURE_PATH_PATTERN, 'Expected SVG path data of M and L commands with integer coordinates')
      .refine(hasSignatureStroke, 'Expected at least one L command'),
  })
  .meta({id: 'Signature'});
