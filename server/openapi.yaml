openapi: 3.0.3
info:
  title: Latewood library API
  version: 1.0.0
  description: Anonymous, read-only access to master tree-ring chronologies.
paths:
  /masters:
    get:
      operationId: listMasters
      description: Masters changed after a library version, in ascending version order.
      parameters:
      - in: query
        name: limit
        schema:
          type: integer
        description: Return at most this many masters. Defaults to all.
      - in: query
        name: since
        schema:
          type: integer
        description: Return only masters with a higher version. Defaults to 0.
      tags:
      - masters
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Master'
          description: ''
        '304':
          description: If-None-Match holds the current ETag.
        '400':
          description: A parameter is not an integer in its range.
  /masters/{id}:
    get:
      operationId: getMaster
      description: One master, retired or not.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[A-Za-z0-9_-]+$
        required: true
      tags:
      - masters
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Master'
          description: ''
        '304':
          description: If-None-Match holds the current ETag.
        '404':
          description: No master has this ID.
components:
  schemas:
    ChronologyTypeEnum:
      enum:
      - regional
      - site
      type: string
      description: |-
        * `regional` - Regional
        * `site` - Site
    Master:
      type: object
      description: A master chronology.
      properties:
        id:
          type: string
          readOnly: true
        name:
          type: string
          readOnly: true
        species:
          type: string
          readOnly: true
          description: The genus, such as Quercus.
        scientificName:
          type: string
          readOnly: true
          nullable: true
        region:
          allOf:
          - $ref: '#/components/schemas/RegionEnum'
          readOnly: true
        chronologyType:
          allOf:
          - $ref: '#/components/schemas/ChronologyTypeEnum'
          readOnly: true
        lat:
          type: number
          format: double
          readOnly: true
          nullable: true
          title: Latitude
        lon:
          type: number
          format: double
          readOnly: true
          nullable: true
          title: Longitude
        firstYear:
          type: integer
          readOnly: true
          description: 'Astronomical year: 0 is 1 BC.'
        lastYear:
          type: integer
          readOnly: true
          description: 'Astronomical year: 0 is 1 BC.'
        indices:
          type: array
          items:
            type: number
          readOnly: true
        sampleDepth:
          type: array
          items:
            type: number
          readOnly: true
          nullable: true
        treeCount:
          type: integer
          readOnly: true
        siteCodes:
          type: array
          items:
            type: string
          readOnly: true
          nullable: true
        sourceText:
          type: string
          readOnly: true
          description: Citation of the measurements.
        retired:
          type: boolean
          readOnly: true
          description: A retired master is no longer offered for cross-dating.
        version:
          type: integer
          readOnly: true
          description: Library version of the last change.
      required:
      - chronologyType
      - firstYear
      - id
      - indices
      - lastYear
      - lat
      - lon
      - name
      - region
      - retired
      - sampleDepth
      - scientificName
      - siteCodes
      - sourceText
      - species
      - treeCount
      - version
    RegionEnum:
      enum:
      - EU
      - NA
      - AS
      type: string
      description: |-
        * `EU` - Europe
        * `NA` - North America
        * `AS` - Asia
