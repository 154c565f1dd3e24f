import { ApiProperty } from '@nestjs/swagger';
import type { ParsedReceipt } from '../../../../shared/parsedLine.js';
import { ParsedLineDto } from '../../media/dto/parsed-line.dto.js';

export class ParsedReceiptDto implements ParsedReceipt {
  @ApiProperty({ type: [ParsedLineDto] })
  lines!: ParsedLineDto[];

  @ApiProperty({
    type: Number,
    nullable: true,
    description: 'The printed amount that the line prices should add up to.',
  })
  subtotal!: number | null;

  @ApiProperty({ type: String, format: 'date', nullable: true })
  purchasedAt!: string | null;
}
