import axios, { type AxiosInstance, type AxiosRequestConfig } from 'axios';
import type { ZodType } from 'zod';
import { ApiError, toApiError } from './apiError';
import type { paths } from './schema.generated';

const REQUEST_TIMEOUT_MILLISECONDS = 15_000;
const UPLOAD_TIMEOUT_MILLISECONDS = 60_000;

type Method = 'get' | 'post' | 'delete';
type PathWith<M extends Method> = {
  [P in keyof paths]: paths[P] extends Record<M, object> ? P : never;
}[keyof paths];
type Json<Body> = { content: { 'application/json': Body } };

type RequestBody<P extends keyof paths> = paths[P] extends {
  post: { requestBody: Json<infer Body> };
}
  ? Body
  : never;
type Query<P extends keyof paths> = paths[P] extends {
  get: { parameters: { query?: infer Values } };
}
  ? Values
  : never;

/** Validates a reply at run time; the compiler checks it against the OpenAPI type. */
type ResponseSchema<P extends keyof paths, M extends Method> = paths[P][M] extends {
  responses: { 200: Json<infer Body> };
}
  ? ZodType<Body>
  : never;

type RequestConfig = Omit<AxiosRequestConfig, 'headers'> & { headers?: Record<string, string> };

export interface RequestOptions {
  token?: string;
  signal?: AbortSignal;
}

/** Calls the Stillgood server. Every method rejects with an `ApiError`. */
export class ApiClient {
  private readonly http: AxiosInstance;

  constructor(apiUrl: string) {
    this.http = axios.create({
      baseURL: apiUrl,
      timeout: REQUEST_TIMEOUT_MILLISECONDS,
      transitional: { clarifyTimeoutError: true },
    });
  }

  getJson<P extends PathWith<'get'>, Body>(
    url: P,
    params: Query<P>,
    schema: ResponseSchema<P, 'get'> & ZodType<Body>,
    options: RequestOptions,
  ): Promise<Body> {
    return this.requestJson({ method: 'get', url, params }, schema, options);
  }

  postJson<P extends PathWith<'post'>, Body>(
    url: P,
    data: RequestBody<P>,
    schema: ResponseSchema<P, 'post'> & ZodType<Body>,
  ): Promise<Body> {
    return this.requestJson({ method: 'post', url, data }, schema, {});
  }

  upload<P extends PathWith<'post'>, Body>(
    url: P,
    data: FormData,
    schema: ResponseSchema<P, 'post'> & ZodType<Body>,
    options: RequestOptions,
  ): Promise<Body> {
    // Without this header axios labels the body as URL-encoded, which Android refuses to send.
    const headers = { 'Content-Type': 'multipart/form-data' };
    return this.requestJson(
      { method: 'post', url, data, headers, timeout: UPLOAD_TIMEOUT_MILLISECONDS },
      schema,
      options,
    );
  }

  /** Posts to a route that answers 204. */
  post<P extends PathWith<'post'>>(url: P, data: RequestBody<P>): Promise<void> {
    return this.requestNoContent({ method: 'post', url, data }, {});
  }

  delete(url: PathWith<'delete'>, options: RequestOptions): Promise<void> {
    return this.requestNoContent({ method: 'delete', url }, options);
  }

  private async requestJson<Body>(
    config: RequestConfig,
    schema: ZodType<Body>,
    options: RequestOptions,
  ): Promise<Body> {
    const { status, data } = await this.request(config, options);
    const result = schema.safeParse(data);
    if (!result.success) throw new ApiError('malformed', status);
    return result.data;
  }

  private async requestNoContent(config: RequestConfig, options: RequestOptions): Promise<void> {
    const { status } = await this.request(config, options);
    if (status !== 204) throw new ApiError('malformed', status);
  }

  private async request(config: RequestConfig, { token, signal }: RequestOptions) {
    const headers = { ...config.headers, Authorization: token && `Bearer ${token}` };
    try {
      return await this.http.request<unknown>({ ...config, headers, signal });
    } catch (error) {
      throw toApiError(error);
    }
  }
}
