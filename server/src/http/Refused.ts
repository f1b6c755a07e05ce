import {HttpException} from '@nestjs/common';
import type {ServerRefusal} from '../../../protocol/refusals';

export class Refused extends HttpException {
  constructor(refusal: ServerRefusal) {
    super(refusal, refusal.statusCode);
  }
}
