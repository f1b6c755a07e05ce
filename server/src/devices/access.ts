import {createParamDecorator} from '@nestjs/common';
import {Reflector} from '@nestjs/core';
import type {Request} from 'express';

export interface Device {
  id: string;
  identityId: string;
}

export interface DeviceRequest extends Request {
  device?: Device;
}

/** Lets a route be called without a token, at one of the stricter rates. Every other route is closed. */
export const Open = Reflector.createDecorator<{rate: 'join' | 'lookup'}>();

/** The device whose token came with the request. */
export const Caller = createParamDecorator(
  (_, context) => context.switchToHttp().getRequest<DeviceRequest>().device,
);
