import type { AxiosInstance, AxiosRequestConfig } from 'axios';

import { GENERATION_TIMEOUT_MS } from '../../constants/limits';
import type { StoreTransaction, UploadPart } from '../../platform';
import type { CreditSource, Entitlement, NailOutline, PhotoKind } from '../../types';
import { parseEntitlement, parseGeneratedImage, type GeneratedImage } from './responses';
import type { components, paths } from './schema';
import type { Session } from './session';

type Schemas = components['schemas'];

export type GenerateFields = Omit<
  paths['/designs/generate']['post']['requestBody']['content']['multipart/form-data'],
  'image'
>;
export type SupportRequest = Schemas['SupportRequestBody'];

/** The image goes last, so that the server knows the design when it refuses an upload midway. */
function createFormData(fields: Record<string, string>, image: UploadPart): FormData {
  const formData = new FormData();
  Object.entries(fields).forEach(([name, value]) => formData.append(name, value));
  formData.append('image', image as Blob);
  return formData;
}

export type Api = ReturnType<typeof createApi>;

/** One function for each route. All of them reject with `ApiError`. */
export function createApi(httpClient: AxiosInstance, session: Session) {
  function sendRequest<Body>(createConfig: (appUserId: string) => AxiosRequestConfig) {
    return session.sendAsUser(appUserId =>
      httpClient.request<Body>({
        method: 'post',
        headers: { Authorization: `Bearer ${appUserId}` },
        ...createConfig(appUserId),
      }),
    );
  }

  async function requestEntitlement(
    createConfig: (appUserId: string) => AxiosRequestConfig,
  ): Promise<Entitlement> {
    const response = await sendRequest<Schemas['Entitlement']>(createConfig);
    return parseEntitlement(response.data);
  }

  function getEntitlement(): Promise<Entitlement> {
    return requestEntitlement(() => ({ method: 'get', url: '/entitlement' }));
  }

  async function detectNails(image: UploadPart, kind: PhotoKind): Promise<NailOutline[]> {
    const response = await sendRequest<Schemas['NailDetection']>(() => ({
      url: '/photos/detect-nails',
      data: createFormData({ kind }, image),
      timeout: GENERATION_TIMEOUT_MS,
    }));
    return response.data.nails.map(nail => nail.outline);
  }

  async function reserveCredit(designId: string): Promise<CreditSource> {
    const response = await sendRequest<Schemas['Reservation']>(appUserId => ({
      url: '/designs/reserve',
      data: { designId, appUserId } satisfies Schemas['ReservationRequest'],
    }));
    return response.data.source;
  }

  async function generateDesign(
    fields: GenerateFields,
    image: UploadPart,
    signal?: AbortSignal,
  ): Promise<GeneratedImage> {
    const response = await sendRequest<ArrayBuffer>(() => ({
      url: '/designs/generate',
      data: createFormData(fields, image),
      responseType: 'arraybuffer',
      timeout: GENERATION_TIMEOUT_MS,
      signal,
    }));
    return parseGeneratedImage(response);
  }

  function refundCredit(designId: string): Promise<Entitlement> {
    return requestEntitlement(() => ({ url: `/designs/${designId}/refund` }));
  }

  function recordPurchase({ store, productId, token }: StoreTransaction): Promise<Entitlement> {
    return requestEntitlement(appUserId => ({
      url: '/purchases',
      data: {
        appUserId,
        receipt: { store, productId, token },
      } satisfies Schemas['PurchaseRequest'],
    }));
  }

  async function sendSupportRequest(data: SupportRequest): Promise<void> {
    await sendRequest(() => ({ url: '/support-requests', data }));
  }

  return {
    getAppUserId: session.getAppUserId,
    getEntitlement,
    detectNails,
    reserveCredit,
    generateDesign,
    refundCredit,
    recordPurchase,
    sendSupportRequest,
  };
}
