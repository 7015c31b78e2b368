import { sql } from 'kysely';
import type { Database } from '../../database/tables';
import type { DateRange, IsoDate } from '../../domain/dates';
import { negateAmount } from '../../domain/money';
import { foldCase } from '../../domain/text';
import { getAccountNamesById } from '../../ledger/accounts/accountQueries';
import { takeMatch } from '../matching/takeMatch';

interface TransferSide {
  id: string;
  accountId: string;
  date: IsoDate;
  signedAmountMinor: number;
  /** Undefined if the side names no account of the ledger. */
  peerAccountId: string | undefined;
}

type PairRule = (side: TransferSide, peer: TransferSide) => boolean;

/** Sides that name each other pair first; then sides that name no other account. */
const PAIR_RULES: PairRule[] = [
  (side, peer) => side.peerAccountId === peer.accountId,
  (side, peer) => (side.peerAccountId ?? peer.accountId) === peer.accountId,
];

function pairSides(sides: TransferSide[], isImported: (side: TransferSide) => boolean): Map<string, string> {
  const peerIdsById = new Map<string, string>();
  const inflows = sides.filter((side) => side.signedAmountMinor > 0);
  const outflows = sides.filter((side) => side.signedAmountMinor < 0).reverse();
  const outflowsByKey = Map.groupBy(outflows, (side) => `${side.date} ${negateAmount(side.signedAmountMinor)}`);
  for (const accepts of PAIR_RULES) {
    for (const inflow of inflows.filter(({ id }) => !peerIdsById.has(id))) {
      const outflow = takeMatch(
        outflowsByKey.get(`${inflow.date} ${inflow.signedAmountMinor}`),
        (peer) =>
          peer.accountId !== inflow.accountId &&
          [inflow, peer].some(isImported) &&
          accepts(inflow, peer) &&
          accepts(peer, inflow),
      );
      if (outflow) peerIdsById.set(inflow.id, outflow.id).set(outflow.id, inflow.id);
    }
  }
  return peerIdsById;
}

/**
 * Links each imported transfer to an unlinked transfer of the same date and opposite amount in another account.
 * It creates no row, so an import never changes the balance of an account that is not in its file.
 * peerNamesById maps the id of each imported transfer to the account name that the file gives for its other side.
 */
export async function linkTransfers(
  database: Database,
  peerNamesById: ReadonlyMap<string, string>,
  range: DateRange,
): Promise<void> {
  if (peerNamesById.size === 0) return;
  const accountIdsByName = new Map(
    [...(await getAccountNamesById(database))].map(([id, name]) => [foldCase(name), id]),
  );
  const unlinkedRows = await database
    .selectFrom('transactions')
    .select(['id', 'accountId', 'date', 'signedAmountMinor', 'payeeName'])
    .where('date', '>=', range.from)
    .where('date', '<=', range.to)
    .where('kind', '=', 'transfer')
    .where('transferPeerId', 'is', null)
    .execute();
  const sides = unlinkedRows.map((row) => ({
    ...row,
    peerAccountId: accountIdsByName.get(foldCase(peerNamesById.get(row.id) ?? row.payeeName)),
  }));
  const peerIdsById = pairSides(sides, (side) => peerNamesById.has(side.id));
  await sql`
    UPDATE transactions SET transferPeerId = link.value
    FROM json_each(${JSON.stringify(Object.fromEntries(peerIdsById))}) AS link
    WHERE transactions.id = link.key
  `.execute(database);
}
