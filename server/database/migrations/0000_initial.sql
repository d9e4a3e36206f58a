CREATE TABLE "erasures" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"apple_grant" jsonb,
	"tried_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_subject" text NOT NULL,
	"email" text,
	"locale" text DEFAULT 'en' NOT NULL,
	"default_quality" text DEFAULT 'fast' NOT NULL,
	"apple_grant" jsonb,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL,
	CONSTRAINT "users_auth_subject_unique" UNIQUE("auth_subject")
);
--> statement-breakpoint
CREATE TABLE "nonces" (
	"hash" text PRIMARY KEY NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"used_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"mailbox" text NOT NULL,
	"code_hash" text NOT NULL,
	"tries" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"plan" text NOT NULL,
	"status" text NOT NULL,
	"purchase_id" text NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"periods" integer NOT NULL,
	"current_period_end" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "catalogue_looks" (
	"id" uuid PRIMARY KEY NOT NULL,
	"store" text NOT NULL,
	"product" uuid NOT NULL,
	"title" text NOT NULL,
	"product_url" text NOT NULL,
	"image_url" text NOT NULL,
	"price" numeric NOT NULL,
	"currency" text NOT NULL,
	"picture" text NOT NULL,
	"etag" text,
	"last_modified" text,
	"listed" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "catalogue_pictures" (
	"hash" text PRIMARY KEY NOT NULL,
	"embedding" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "catalogue_stores" (
	"name" text PRIMARY KEY NOT NULL,
	"sample" boolean NOT NULL,
	"edition" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "credit_ledger" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"delta" integer NOT NULL,
	"reason" text NOT NULL,
	"ref_id" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL,
	CONSTRAINT "credit_ledger_user_id_reason_ref_id_unique" UNIQUE("user_id","reason","ref_id")
);
--> statement-breakpoint
CREATE TABLE "favorites" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"target_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL,
	CONSTRAINT "favorites_user_id_kind_target_id_unique" UNIQUE("user_id","kind","target_id")
);
--> statement-breakpoint
CREATE TABLE "hits" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"look_id" uuid NOT NULL,
	"score" real NOT NULL,
	CONSTRAINT "hits_user_id_look_id_unique" UNIQUE("user_id","look_id")
);
--> statement-breakpoint
CREATE TABLE "searches" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"picture" text NOT NULL,
	"attributes" jsonb NOT NULL,
	"results" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "garments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"source" text NOT NULL,
	"picture" text NOT NULL,
	"name" text DEFAULT '' NOT NULL,
	"category" text NOT NULL,
	"alternatives" text[] NOT NULL,
	"product_url" text,
	"price" numeric,
	"currency" text,
	"in_wardrobe" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "body_photos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"picture" text NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tryons" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"body_photo_id" uuid NOT NULL,
	"garment_ids" uuid[] NOT NULL,
	"quality" text NOT NULL,
	"idempotency_key" text,
	"status" text DEFAULT 'queued' NOT NULL,
	"error_code" text,
	"picture" text,
	"changed_area" jsonb,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"started_at" timestamp (3) with time zone,
	"finished_at" timestamp (3) with time zone,
	CONSTRAINT "tryons_user_id_idempotency_key_unique" UNIQUE("user_id","idempotency_key")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "catalogue_looks" ADD CONSTRAINT "catalogue_looks_store_catalogue_stores_name_fk" FOREIGN KEY ("store") REFERENCES "public"."catalogue_stores"("name") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "catalogue_looks" ADD CONSTRAINT "catalogue_looks_picture_catalogue_pictures_hash_fk" FOREIGN KEY ("picture") REFERENCES "public"."catalogue_pictures"("hash") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "credit_ledger" ADD CONSTRAINT "credit_ledger_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favorites" ADD CONSTRAINT "favorites_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hits" ADD CONSTRAINT "hits_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hits" ADD CONSTRAINT "hits_look_id_catalogue_looks_id_fk" FOREIGN KEY ("look_id") REFERENCES "public"."catalogue_looks"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "searches" ADD CONSTRAINT "searches_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "garments" ADD CONSTRAINT "garments_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "body_photos" ADD CONSTRAINT "body_photos_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tryons" ADD CONSTRAINT "tryons_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tryons" ADD CONSTRAINT "tryons_body_photo_id_body_photos_id_fk" FOREIGN KEY ("body_photo_id") REFERENCES "public"."body_photos"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "users_email_index" ON "users" USING btree ("email");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_used_at_index" ON "sessions" USING btree ("used_at");--> statement-breakpoint
CREATE INDEX "sign_in_codes_email_index" ON "sign_in_codes" USING btree ("email");--> statement-breakpoint
CREATE INDEX "sign_in_codes_mailbox_index" ON "sign_in_codes" USING btree ("mailbox");--> statement-breakpoint
CREATE INDEX "subscriptions_status_current_period_end_index" ON "subscriptions" USING btree ("status","current_period_end");--> statement-breakpoint
CREATE INDEX "catalogue_looks_store_id_index" ON "catalogue_looks" USING btree ("store","id");--> statement-breakpoint
CREATE INDEX "catalogue_looks_picture_index" ON "catalogue_looks" USING btree ("picture");--> statement-breakpoint
CREATE INDEX "favorites_user_id_kind_created_at_id_index" ON "favorites" USING btree ("user_id","kind","created_at","id");--> statement-breakpoint
CREATE INDEX "hits_look_id_index" ON "hits" USING btree ("look_id");--> statement-breakpoint
CREATE INDEX "searches_user_id_index" ON "searches" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "garments_user_id_in_wardrobe_created_at_id_index" ON "garments" USING btree ("user_id","in_wardrobe","created_at","id");--> statement-breakpoint
CREATE INDEX "body_photos_user_id_created_at_index" ON "body_photos" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "tryons_user_id_created_at_id_index" ON "tryons" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "tryons_body_photo_id_index" ON "tryons" USING btree ("body_photo_id");--> statement-breakpoint
CREATE INDEX "tryons_running_index" ON "tryons" USING btree ("user_id") WHERE status in ('queued', 'generating');