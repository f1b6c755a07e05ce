import {Inject, Injectable} from '@nestjs/common';
import type {ArtistMatch} from '../../../protocol/artists';
import {ArtistsRepository} from './artists.repository';

@Injectable()
export class ArtistsService {
  constructor(
    @Inject(ArtistsRepository) private readonly artists: ArtistsRepository,
  ) {}

  /** Near spellings cost far more to find, and are only noise while a name is being typed correctly. */
  async search(text: string): Promise<ArtistMatch[]> {
    const matches = await this.artists.findByPrefix(text);
    return matches.length > 0 ? matches : this.artists.findBySpelling(text);
  }
}
