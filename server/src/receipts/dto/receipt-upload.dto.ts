import { ApiProperty } from '@nestjs/swagger';
import { UploadFieldsDto } from '../../media/dto/upload-fields.dto.js';

export class ReceiptUploadDto extends UploadFieldsDto {
  /** Declared for OpenAPI. The controller receives the file separately from the fields. */
  @ApiProperty({ type: String, format: 'binary', description: 'JPEG, PNG or WebP.' })
  image?: never;
}
