import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.ts';
import { importCatalog } from './import-catalog.ts';
import { importHallFiles, type HallFiles } from './import-hall-files.ts';

@Injectable()
export class CatalogImportService {
  constructor(private readonly database: Database) {}

  importCatalog(): Promise<string> {
    return importCatalog(this.database);
  }

  importHallFiles(files: HallFiles): Promise<string[]> {
    return importHallFiles(this.database, files);
  }
}
