import {Controller, Get, Inject, Query} from '@nestjs/common';
import {
  artistQuerySchema,
  type ArtistMatch,
  type ArtistQuery,
} from '../../../protocol/artists';
import {Open} from '../devices/access';
import {parsedBy} from '../http/parsedBy';
import {ArtistsService} from './artists.service';

@Controller('artists')
export class ArtistsController {
  constructor(
    @Inject(ArtistsService) private readonly artists: ArtistsService,
  ) {}

  @Get()
  @Open({rate: 'lookup'})
  search(
    @Query(parsedBy(artistQuerySchema)) {q}: ArtistQuery,
  ): Promise<ArtistMatch[]> {
    return this.artists.search(q);
  }
}
