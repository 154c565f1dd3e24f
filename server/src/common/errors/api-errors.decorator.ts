import { applyDecorators } from '@nestjs/common';
import { ApiResponse } from '@nestjs/swagger';
import { API_ERRORS, type ApiErrorCode } from './api-error.js';
import { ErrorDto } from './error.dto.js';

/** Documents a route's errors in OpenAPI. Swagger joins the descriptions that share a status. */
export function ApiErrors(...codes: ApiErrorCode[]) {
  return applyDecorators(
    ...codes.map(code => {
      const { status, description } = API_ERRORS[code];
      return ApiResponse({ status, description: `\`${code}\`: ${description}`, type: ErrorDto });
    }),
  );
}
