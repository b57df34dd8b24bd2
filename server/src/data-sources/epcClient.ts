import {z} from 'zod';
import {propertySchema} from '../properties/endpoints.js';
import type {CertificateDataSource, EnergyCertificate} from './dataSources.js';
import {createCertificateMatcher, type CertificateCandidate} from './matchCertificate.js';
import {assertSuccess, createProviderClient, type ProviderOptions} from './providerClient.js';

interface SearchResult extends CertificateCandidate {
  certificateNumber: string;
}

const DEFAULT_OPTIONS: ProviderOptions = {
  baseUrl: 'https://api.get-energy-performance-data.communities.gov.uk',
  timeoutMs: 10_000,
  retryCount: 2,
  retryDelayMs: 1000,
  concurrency: 2,
  // Half of the provider's 6,000 per 5 minutes: the two EPC job queues can run on two replicas.
  requestsPerSecond: 10,
};

/** A page holds 5,000 certificates, so a postcode that exceeds this has a paging fault. */
const MAX_PAGE_COUNT = 10;

const addressLineSchema = z.string().nullish();
const searchPageSchema = z.object({
  data: z.array(
    z.object({
      certificateNumber: z.string(),
      addressLine1: addressLineSchema,
      addressLine2: addressLineSchema,
      addressLine3: addressLineSchema,
      addressLine4: addressLineSchema,
      uprn: z.number().nullish(),
      registrationDate: z.iso.date(),
    }),
  ),
  pagination: z.object({nextPage: z.int().nullable()}),
});
/** The fields vary between certificate schema versions. SAP 12.0 has no total floor area. */
const certificateSchema = z.object({
  data: z.object({
    total_floor_area: z.number().nullable().catch(null),
    current_energy_efficiency_band: propertySchema.shape.epcBand,
  }),
});
/** Distinguishes "no results" from the 404 of a wrong URL. */
const notFoundSchema = z.object({data: z.object({error: z.string()})});

export function createEpcClient(
  token: string,
  options: Partial<ProviderOptions> = {},
): CertificateDataSource {
  const sendRequest = createProviderClient({...DEFAULT_OPTIONS, ...options});
  const headers = {Authorization: `Bearer ${token}`, Accept: 'application/json'};

  function fetchJson<Body>(
    path: string,
    query: Record<string, string>,
    schema: z.ZodType<Body>,
  ): Promise<Body | null> {
    return sendRequest(`${path}?${new URLSearchParams(query)}`, {headers}, async response => {
      if (response.status === 404) {
        notFoundSchema.parse(await response.json());
        return null;
      }
      assertSuccess(response);
      return schema.parse(await response.json());
    });
  }

  async function searchPostcode(postcode: string): Promise<SearchResult[]> {
    const results: SearchResult[] = [];
    for (let pageNumber = 1; pageNumber <= MAX_PAGE_COUNT; pageNumber += 1) {
      const query = {postcode, current_page: String(pageNumber)};
      const page = await fetchJson('/api/domestic/search', query, searchPageSchema);
      for (const row of page?.data ?? []) {
        const {certificateNumber, registrationDate, uprn = null} = row;
        const lines = [row.addressLine1, row.addressLine2, row.addressLine3, row.addressLine4];
        results.push({certificateNumber, registrationDate, uprn, address: lines.join(', ')});
      }
      if (!page?.pagination.nextPage) {
        return results;
      }
    }
    throw new Error(`Certificate search has too many pages: maxPageCount=${MAX_PAGE_COUNT}`);
  }

  async function fetchDetails(result: SearchResult | undefined): Promise<EnergyCertificate | null> {
    if (!result) {
      return null;
    }
    const query = {certificate_number: result.certificateNumber};
    const body = await fetchJson('/api/certificate', query, certificateSchema);
    return (
      body && {
        floorAreaM2: body.data.total_floor_area,
        band: body.data.current_energy_efficiency_band,
      }
    );
  }

  return {
    async fetchCertificate(postcode, address) {
      const matchCertificate = createCertificateMatcher(await searchPostcode(postcode));
      return fetchDetails(matchCertificate(address));
    },

    async fetchFloorAreas(postcode, sales) {
      const matchCertificate = createCertificateMatcher(await searchPostcode(postcode));
      const floorAreas = new Map<string, number>();
      for (const {transactionId, address, date} of sales) {
        const certificate = await fetchDetails(matchCertificate(address, date));
        if (certificate?.floorAreaM2) {
          floorAreas.set(transactionId, certificate.floorAreaM2);
        }
      }
      return floorAreas;
    },
  };
}
