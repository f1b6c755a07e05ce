import {Logger, type OnApplicationShutdown} from '@nestjs/common';
import {Pool, type PoolClient, type QueryResultRow} from 'pg';

export type Query = <Row extends QueryResultRow>(
  text: string,
  values?: unknown[],
) => Promise<Row[]>;

function queryOn(connection: Pool | PoolClient): Query {
  return async (text, values) => (await connection.query(text, values)).rows;
}

export class Database implements OnApplicationShutdown {
  readonly query: Query;
  private readonly pool: Pool;

  constructor(connectionString: string) {
    this.pool = new Pool({connectionString, connectionTimeoutMillis: 8000});
    this.query = queryOn(this.pool);

    // Unheard, a dropped connection's error would end the process. The pool opens another.
    const warn = (error: Error): void => Logger.warn(error.message, 'Database');
    this.pool.on('error', warn);
    this.pool.on('connect', client => client.on('error', warn));
  }

  async transaction<Result>(
    work: (query: Query) => Promise<Result>,
    isolation: 'READ COMMITTED' | 'REPEATABLE READ' = 'READ COMMITTED',
  ): Promise<Result> {
    const client = await this.pool.connect();
    try {
      await client.query(`BEGIN ISOLATION LEVEL ${isolation}`);
      const result = await work(queryOn(client));
      await client.query('COMMIT');
      return result;
    } catch (error) {
      await client.query('ROLLBACK');
      throw error;
    } finally {
      client.release();
    }
  }

  isReachable(): Promise<boolean> {
    return this.query('SELECT 1').then(
      () => true,
      () => false,
    );
  }

  close(): Promise<void> {
    return this.pool.end();
  }

  /** Nest calls this once the last request has been answered. */
  onApplicationShutdown(): Promise<void> {
    return this.close();
  }
}
