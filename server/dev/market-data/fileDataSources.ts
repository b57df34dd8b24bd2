import type {DataSources} from '../../src/data-sources/dataSources.js';
import {groupBy} from '../../src/data-sources/groupBy.js';
import {createCertificateMatcher} from '../../src/data-sources/matchCertificate.js';
import {getPostcodeSector} from '../../src/geocoding/postcode.js';
import {readFloorAreas, readPriceIndex, readSales} from './marketDataFiles.js';

/** Loads the publishers' files under `dataDirectory` into memory, and serves them as sources. */
export async function loadFileDataSources(dataDirectory: string): Promise<DataSources> {
  const [sales, allSeries, floorAreas] = await Promise.all([
    readSales(dataDirectory),
    readPriceIndex(dataDirectory),
    readFloorAreas(dataDirectory),
  ]);
  const salesBySector = groupBy(sales, sale => getPostcodeSector(sale.postcode));

  return {
    sales: {
      fetchSales: async (sector, startDate) =>
        (salesBySector.get(sector) ?? []).filter(sale => sale.date >= startDate),
    },
    priceIndex: {fetchPriceIndex: async () => allSeries},
    certificates: {
      // The files have no certificate addresses or bands, so a dwelling is found by its past sales.
      async fetchCertificate(postcode, address) {
        const candidates = (salesBySector.get(getPostcodeSector(postcode)) ?? []).flatMap(sale => {
          const record = sale.postcode === postcode && floorAreas.get(sale.transactionId);
          return record ? {...record, address: sale.address, uprn: null} : [];
        });
        const match = createCertificateMatcher(candidates)(address);
        return match ? {floorAreaM2: match.floorAreaM2, band: null} : null;
      },
      fetchFloorAreas: async (_postcode, postcodeSales) =>
        new Map(
          postcodeSales.flatMap(({transactionId}) => {
            const record = floorAreas.get(transactionId);
            return record ? [[transactionId, record.floorAreaM2]] : [];
          }),
        ),
    },
  };
}
