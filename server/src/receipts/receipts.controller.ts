import { Body, Controller, Post } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import type { ParsedReceipt } from '../../../shared/parsedLine.js';
import { ParserPool } from '../media/parser-pool.js';
import { AcceptUpload, DisconnectSignal, UploadedBytes } from '../media/upload.decorators.js';
import { ParsedReceiptDto } from './dto/parsed-receipt.dto.js';
import { ReceiptUploadDto } from './dto/receipt-upload.dto.js';

@Controller('receipts')
export class ReceiptsController {
  constructor(private readonly pool: ParserPool<ParsedReceipt>) {}

  @Post()
  @AcceptUpload('image')
  @ApiOkResponse({ type: ParsedReceiptDto, description: 'The items. The image is not kept.' })
  parseReceipt(
    @UploadedBytes('image') media: Uint8Array,
    @Body() { today }: ReceiptUploadDto,
    @DisconnectSignal() disconnectSignal: AbortSignal,
  ): Promise<ParsedReceiptDto> {
    return this.pool.parseMedia({ media, today }, disconnectSignal);
  }
}
